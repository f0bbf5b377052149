/** A socket that stays connecting until the test calls `acceptConnection`. */
export class FakeWebSocket extends EventTarget {
  readyState = 0;
  readonly sentFrames: object[] = [];

  constructor(
    readonly url: string,
    readonly protocols?: string | string[],
  ) {
    super();
  }

  acceptConnection() {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  receiveFrame(frame: object) {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(frame) }));
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close(code = 1000, reason = '') {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code, reason }));
  }
}
