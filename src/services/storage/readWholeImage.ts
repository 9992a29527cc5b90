import type { Folder } from "@/files/contracts"
import type { EncodedImage } from "@/types"
import { wholeImage } from "@/utils/images/wholeImage"

/** Null where the file is missing or cut short. */
export const readWholeImage = async (images: Folder, fileName: string | null | undefined): Promise<EncodedImage | null> =>
  fileName ? wholeImage(await images.read(fileName)) : null
