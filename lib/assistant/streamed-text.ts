/** The text of an answer in progress. It is outside React state, so only its subscriber renders. */
export class StreamedText {
  private text = '';
  private readonly listeners = new Set<() => void>();

  readonly getText = (): string => this.text;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  appendText(chunk: string): void {
    this.text += chunk;
    this.listeners.forEach((listener) => listener());
  }
}
