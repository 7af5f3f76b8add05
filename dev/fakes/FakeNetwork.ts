import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { ObservableValue } from '../../src/shared/application/ObservableValue';
import type { NetworkMonitor } from '../../src/shared/application/ports/NetworkMonitor';

/** `dropResponse` lets the server handle the request. `hold` delays it until `clearFault`. */
type FaultKind = 'dropRequest' | 'dropResponse' | 'hold';

/** Forwards requests to the real server, with a controllable connection state and faults. */
export class FakeNetwork implements NetworkMonitor {
  private readonly onlineState = new ObservableValue(true);
  private fault: { kind: FaultKind; pattern: RegExp } | null = null;
  private heldRequests: (() => void)[] = [];

  /** Each request as `METHOD /path`. */
  readonly requestLog: string[] = [];
  readonly isOnline = this.onlineState.getValue;
  readonly setOnline = this.onlineState.setValue;
  readonly subscribe = this.onlineState.subscribe;

  /** Applies to every request whose `METHOD /path` matches `pattern`. */
  injectFault(kind: FaultKind, pattern: RegExp = /./): void {
    this.fault = { kind, pattern };
  }

  clearFault(): void {
    this.fault = null;
    this.heldRequests.splice(0).forEach(releaseRequest => releaseRequest());
  }

  readonly sendRequest: AxiosAdapter = async request => {
    const requestLine = `${request.method?.toUpperCase()} ${new URL(request.url ?? '').pathname}`;
    const faultKind = this.fault?.pattern.test(requestLine) ? this.fault.kind : null;
    this.requestLog.push(requestLine);

    if (faultKind === 'hold') {
      await new Promise<void>(resolve => this.heldRequests.push(resolve));
    }
    const response = faultKind === 'dropRequest' ? null : await axios.getAdapter('fetch')(request);
    if (!response || faultKind === 'dropResponse') {
      throw new AxiosError(`Simulated ${faultKind} for ${requestLine}`, AxiosError.ERR_NETWORK);
    }
    return response;
  };
}
