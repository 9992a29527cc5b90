import { rmSync } from "node:fs"
import { SEED_CACHE } from "@testing/browserStorage"

// A seed from an earlier run may come from older code.
export default () => rmSync(SEED_CACHE, { recursive: true, force: true })
