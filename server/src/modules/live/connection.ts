import type { WSContext } from 'hono/ws';
import { ZodError } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { HEARTBEAT_TIMEOUT_MS } from '../../domain/sync.ts';
import { ApiError } from '../../http/errors.ts';
import { stringifyJson, type PartlyRaw } from '../../http/rawJson.ts';
import { describeError } from '../../logging.ts';
import { loadCaller, type Caller } from '../access/caller.ts';
import { assertLicenceActive } from '../access/requireAccess.ts';
import type { Position } from '../positions/schemas.ts';
import { readSyncPage } from '../sync/service.ts';
import { clientMessageSchema, type ClientMessage, type ServerMessage } from './schemas.ts';

export const CLOSE_CODES = { goingAway: 1001, policyViolation: 1008, internalError: 1011 };

/** One client socket: authenticates it, then pushes the pages after its cursor, in order. */
export class LiveConnection {
  caller: Caller | null = null;
  private cursor: string | null = null;
  private isPushing = false;
  private hasUnsentChanges = false;
  private readonly sentPositionTimes = new Map<string, string>();
  private readonly heartbeatTimer: NodeJS.Timeout;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly socket: WSContext,
  ) {
    this.heartbeatTimer = setTimeout(
      () => this.close(CLOSE_CODES.goingAway, 'heartbeat_timeout'),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  async receiveFrame(frame: unknown): Promise<void> {
    try {
      await this.handleMessage(clientMessageSchema.parse(JSON.parse(String(frame))));
    } catch (error) {
      this.closeWithError(error);
    }
  }

  /** Calls made during a push are coalesced into one further page. */
  async pushChanges(): Promise<void> {
    this.hasUnsentChanges = true;
    if (this.isPushing) return;
    this.isPushing = true;
    try {
      while (this.caller && this.hasUnsentChanges) await this.pushPage(this.caller);
    } catch (error) {
      this.closeWithError(error);
    } finally {
      this.isPushing = false;
    }
  }

  /** Sends the positions that this socket has not had yet. */
  pushPositions(latestPositions: Position[]): void {
    const positions = latestPositions.filter(
      ({ driverId, at }) => this.sentPositionTimes.get(driverId) !== at,
    );
    for (const { driverId, at } of positions) this.sentPositionTimes.set(driverId, at);
    if (positions.length > 0) this.send({ type: 'positions', positions });
  }

  private send(message: PartlyRaw<ServerMessage>): void {
    this.socket.send(stringifyJson(message));
  }

  close(code: number, reason: string): void {
    this.dispose();
    this.socket.close(code, reason);
  }

  dispose(): void {
    this.caller = null;
    clearTimeout(this.heartbeatTimer);
  }

  private async handleMessage(message: ClientMessage): Promise<void> {
    if (message.type === 'authenticate') await this.authenticate(message.accessToken);
    if (!this.caller) throw new ApiError('invalid_token', 'The first message must be authenticate');
    this.heartbeatTimer.refresh();
    if (message.type === 'ping') {
      this.send({ type: 'pong' });
      // Re-checks access to the position feed, since a licence expires without any change.
      if (this.caller.role === 'allocator') await this.pushChanges();
      return;
    }
    this.cursor = message.cursor;
    await this.pushChanges();
  }

  private async authenticate(accessToken: string): Promise<void> {
    const sessionId = await this.dependencies.accessTokens.verify(accessToken);
    const caller = await loadCaller(this.dependencies, sessionId);
    assertLicenceActive(caller);
    this.caller = caller;
    this.send({ type: 'ready' });
  }

  private async pushPage({ sessionId, role, isAdmin }: Caller): Promise<void> {
    this.hasUnsentChanges = false;
    const caller = await loadCaller(this.dependencies, sessionId);
    assertLicenceActive(caller);
    if (caller.role !== role || caller.isAdmin !== isAdmin) {
      throw new ApiError('forbidden', 'The access level changed after authentication');
    }
    const page = await readSyncPage({ ...this.dependencies, caller }, this.cursor);
    // A resume message may have moved the cursor during the read.
    if (page.fromCursor !== this.cursor || page.cursor === this.cursor) return;
    this.cursor = page.cursor;
    this.hasUnsentChanges ||= page.hasMore;
    this.send({ type: 'page', page });
  }

  private closeWithError(error: unknown): void {
    if (error instanceof ApiError) {
      this.close(CLOSE_CODES.policyViolation, error.code);
    } else if (error instanceof ZodError || error instanceof SyntaxError) {
      this.close(CLOSE_CODES.policyViolation, 'invalid_request');
    } else if (this.socket.readyState === 1) {
      this.dependencies.logger.error({ error: describeError(error) }, 'live connection failed');
      this.close(CLOSE_CODES.internalError, 'internal_error');
    }
  }
}
