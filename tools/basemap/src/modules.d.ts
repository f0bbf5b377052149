declare module 'fontnik' {
  export function range(
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

declare module 'mapshaper' {
  export function applyCommands(
    commands: string,
    inputs?: Record<string, unknown>,
  ): Promise<Record<string, Buffer | string>>;
}
