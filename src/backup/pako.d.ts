declare module "pako/lib/inflate" {
  export class Inflate {
    constructor(options: { raw: boolean })
    onData: (chunk: Uint8Array) => void
    /** False where the data is no deflate stream. */
    push(data: Uint8Array, isLast: boolean): boolean
  }
}
