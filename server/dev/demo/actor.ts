import { randomUUID } from 'node:crypto';
import type { DateTime } from 'luxon';
import sharp from 'sharp';
import type { RequestScope } from '../../src/http/router.ts';
import { storeMedia } from '../../src/modules/media/service.ts';
import { runMutation, type Mutation } from '../../src/modules/sync/mutation.ts';
import type { DemoCompany } from './company.ts';

/** A demo user with their own clock, who writes through the real services. */
export class DemoActor {
  private readonly scope: RequestScope;

  constructor(
    readonly company: DemoCompany,
    name: string,
    public time: DateTime,
  ) {
    const { id: userId, companyId, role, isAdmin } = company.getUser(name);
    this.scope = {
      ...company.dependencies,
      clock: { now: () => this.time.toJSDate() },
      caller: {
        sessionId: randomUUID(),
        userId,
        companyId,
        role,
        isAdmin,
        timeZone: company.timeZone,
        licenceStatus: 'active',
      },
    };
  }

  get userId(): string {
    return this.scope.caller.userId;
  }

  get now(): string {
    return this.time.toJSDate().toISOString();
  }

  advanceMinutes(minutes: number): void {
    this.time = this.time.plus({ minutes });
  }

  async mutate(write: (mutation: Mutation) => Promise<void>): Promise<void> {
    await runMutation(this.scope, randomUUID(), write);
  }

  async uploadFile(content: Buffer, purpose: 'photo' | 'document'): Promise<string> {
    const file = new File([new Uint8Array(content)], purpose);
    const { url } = await storeMedia(this.scope, { id: randomUUID(), purpose, file });
    return url;
  }

  async uploadImage(svg: string, format: 'jpeg' | 'png'): Promise<string> {
    return this.uploadFile(await sharp(Buffer.from(svg)).toFormat(format).toBuffer(), 'photo');
  }
}
