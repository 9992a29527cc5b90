import { Buffer } from "buffer"

// jszip takes streams as input only if it finds a global Buffer as it loads.
Object.assign(globalThis, { Buffer })
