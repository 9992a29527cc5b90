import { crc32 } from "@/utils/crc32"

/** Every kind of metadata below holds these letters. */
export const SECRET = "48.8584N"

const segment = (marker, content) => {
  const head = Buffer.from([0xff, marker, 0, 0])
  head.writeUInt16BE(content.length + 2, 2)
  return Buffer.concat([head, content])
}

const chunk = (type, content) => {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content, Buffer.alloc(4)])
  bytes.writeUInt32BE(content.length)
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4)
  return bytes
}

const tiff = (orientation, isLittleEndian) => {
  const view = new DataView(new ArrayBuffer(26))
  view.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d)
  for (const [at, value] of Object.entries({ 2: 42, 8: 1, 10: 0x0112, 12: 3, 18: orientation }))
    view.setUint16(Number(at), value, isLittleEndian)
  view.setUint32(4, 8, isLittleEndian)
  view.setUint32(14, 1, isLittleEndian)
  // With an end marker, as the small copy that cameras embed has.
  return Buffer.concat([Buffer.from(view.buffer), Buffer.from(`${SECRET}\xff\xd9`, "latin1")])
}

/** A JPEG or PNG with EXIF, XMP, text, and more after its end. */
export const withMetadata = (bytes, orientation = 1, isLittleEndian = false) => {
  const [exif, text] = [tiff(orientation, isLittleEndian), (label) => Buffer.from(label + SECRET)]
  const isJpeg = bytes[0] === 0xff
  const early = isJpeg
    ? [
        segment(0xe1, Buffer.concat([Buffer.from("Exif\0\0"), exif])),
        segment(0xe1, text("http://ns.adobe.com/xap/1.0/\0")),
        segment(0xed, text("Photoshop 3.0\0")),
      ]
    : [chunk("eXIf", exif), chunk("iTXt", text("XML:com.adobe.xmp\0\0\0\0\0"))]
  const late = isJpeg ? segment(0xfe, text("")) : chunk("tEXt", text("Comment\0"))
  const [head, tail] = isJpeg ? [2, -2] : [33, -12]
  return new Uint8Array(
    Buffer.concat([bytes.subarray(0, head), ...early, bytes.subarray(head, tail), late, bytes.subarray(tail), text("")]),
  )
}

export const cutShort = (bytes) => bytes.slice(0, bytes.length >> 1)
