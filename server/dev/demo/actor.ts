import { randomUUID } from 'node:crypto';
import type { DateTime } from 'luxon';
import sharp from 'sharp';
import type { Caller } from '../../src/modules/access/caller.ts';
import { storeMedia } from '../../src/modules/media/service.ts';
import type { Mutation } from '../../src/modules/sync/mutation.ts';
import type { DemoCompany } from './company.ts';

const imagesBySvg = new Map<string, Buffer>();

/** A demo user with their own clock, who writes through the real services. */
export class DemoActor {
  private readonly caller: Caller;

  constructor(
    readonly company: DemoCompany,
    name: string,
    public time: DateTime,
  ) {
    const { id: userId, companyId, role, isAdmin } = company.getUser(name);
    this.caller = {
      sessionId: randomUUID(),
      userId,
      companyId,
      role,
      isAdmin,
      timeZone: company.timeZone,
      licenceStatus: 'active',
    };
  }

  get userId(): string {
    return this.caller.userId;
  }

  get now(): string {
    return this.time.toJSDate().toISOString();
  }

  advanceMinutes(minutes: number): void {
    this.time = this.time.plus({ minutes });
  }

  /** Records no changes: the company has a new sync epoch, so every phone reloads its working set. */
  async mutate(write: (mutation: Mutation) => Promise<void>): Promise<void> {
    const { caller, company, now } = this;
    await write({
      id: randomUUID(),
      db: company.dependencies.db,
      companyId: caller.companyId,
      caller,
      now,
      changes: [],
      recordChange: () => undefined,
    });
  }

  async uploadFile(content: Buffer, purpose: 'photo' | 'document'): Promise<string> {
    const file = new File([new Uint8Array(content)], purpose);
    const scope = { ...this.company.dependencies, caller: this.caller };
    const { url } = await storeMedia(scope, { id: randomUUID(), purpose, file });
    return url;
  }

  async uploadImage(svg: string, format: 'jpeg' | 'png'): Promise<string> {
    const image =
      imagesBySvg.get(svg) ?? (await sharp(Buffer.from(svg)).toFormat(format).toBuffer());
    imagesBySvg.set(svg, image);
    return this.uploadFile(image, 'photo');
  }
}
