// Draws the icon and the splash image into assets/. Usage: node scripts/run.mjs scripts/drawIcons.ts
import { Skia } from "@shopify/react-native-skia"
import { writeFileSync } from "node:fs"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { drawLettering } from "@/imaging/lettering"
import theme from "@/theme"
import { testFonts } from "@testing/fonts"

const { background, gold, card, action } = theme.colors

const drawIcon = (file, edge, bibShare, backdrop) =>
  withSkia((hold) => {
    const paint = hold(Skia.Paint())
    paint.setAntiAlias(true)
    const inked = (color) => {
      paint.setColor(Skia.Color(color))
      return paint
    }
    const bib = Skia.RRectXY(Skia.XYWHRect(-400, -310, 800, 620), 56, 56)

    const image = drawOffscreen({ width: edge, height: edge }, hold, (canvas) => {
      if (backdrop) canvas.clear(Skia.Color(backdrop))
      canvas.translate(edge / 2, edge / 2)
      canvas.scale((edge * bibShare) / 800, (edge * bibShare) / 800)
      canvas.rotate(7, 0, 0)
      canvas.drawRRect(bib, inked(action))
      canvas.rotate(-13, 0, 0)
      canvas.drawRRect(bib, inked(gold))
      canvas.drawRect(Skia.XYWHRect(-400, -170, 800, 350), inked(card))
      for (const x of [-320, 320]) for (const y of [-240, 245]) canvas.drawCircle(x, y, 26, inked(background))
      drawLettering(
        canvas,
        { text: "42", box: Skia.XYWHRect(-400, -245, 800, 500), color: background, size: 370, isBold: true },
        testFonts(),
      )
    })
    writeFileSync(`assets/${file}`, encodeImage(image, "png").bytes)
  })

drawIcon("icon.png", 1024, 0.7, background)
drawIcon("adaptive-icon.png", 1024, 0.47)
drawIcon("splash-icon.png", 600, 0.72)
drawIcon("favicon.png", 96, 0.84, background)
