type ReadResult = { done: boolean; value?: Uint8Array };

/** The server's end of an event stream. */
export class FakeStream {
  isOpen = true;
  private readonly results: (ReadResult | Error)[] = [];
  private notifyReader = () => {};

  /** Sends event as JSON, with the CRLF line endings that the real server uses. */
  send(event: object): void {
    this.sendBytes(new TextEncoder().encode(`data: ${JSON.stringify(event)}\r\n\r\n`));
  }

  sendBytes(value: Uint8Array): void {
    this.enqueue({ done: false, value });
  }

  close(): void {
    this.enqueue({ done: true });
    this.isOpen = false;
  }

  /** Drops the connection. */
  fail(): void {
    this.enqueue(new Error('The connection was lost'));
    this.isOpen = false;
  }

  async read(): Promise<ReadResult> {
    const result = this.results.shift();
    if (result instanceof Error) throw result;
    if (result) return result;

    await new Promise<void>((resolve) => (this.notifyReader = resolve));
    return this.read();
  }

  private enqueue(result: ReadResult | Error): void {
    if (!this.isOpen) return;
    this.results.push(result);
    this.notifyReader();
  }
}
