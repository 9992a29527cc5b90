import { PlainError } from "@/utils/failures"

const LONGEST_QUOTE = 80

/** The file is no backup that this release can take. */
export class Refusal extends PlainError {
  constructor(readonly reason: string) {
    super("This backup isn't supported")
  }
}

/** Text from an archive can be any length, so a message shows only its start. */
export const quoted = (text: string): string => `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`
