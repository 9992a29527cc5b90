import { TEXT_SCALE } from "@/textScale"

const navy = "#003366"
const gold = "#FFCC00"
const white = "#FFFFFF"
const paleBlue = "#CEDDF0"

const theme = {
  colors: {
    background: navy,
    backgroundRaised: "#14467A",
    onBackground: white,
    onBackgroundMuted: paleBlue,
    gold,
    goldWash: "rgba(255, 204, 0, 0.18)",
    row: paleBlue,
    card: white,
    text: navy,
    textMuted: "#44546A",
    border: "#6B7785",
    action: "#FFA500",
    link: "#005BBF",
    danger: "#B3261E",
    success: "#1C4F10",
    failure: "#661D24",
    warning: "#D3E200",
    scrim: "rgba(0, 0, 0, 0.5)",
    viewfinder: "#000000",
    paper: white,
    clear: "transparent",
    // Can't be seen. On Android a gesture passes through a view with no background, and "transparent" counts as none.
    touchCover: "rgba(0, 0, 0, 0.004)",
  },
  runnerColors: {
    Orange: "#FFA500",
    Green: "#2BB673",
    Pink: "#E6007E",
    Blue: "#29A8F0",
    Purple: "#9B5DE5",
    Red: "#E63946",
    Teal: "#00C2B8",
    Yellow: "#F2E205",
  },
  bibStyles: {
    CLASSIC: { background: "#C8102E", ink: white },
    NIGHT: { background: "#111111", ink: "#FFDD00" },
    PAPER: { background: "#F5EEDC", ink: "#111111" },
  },
  fonts: {
    regular: "Inter_400Regular",
    medium: "Inter_600SemiBold",
    bold: "Inter_700Bold",
  },
  fontSizes: {
    display: 32 * TEXT_SCALE,
    title: 24 * TEXT_SCALE,
    heading: 20 * TEXT_SCALE,
    body: 16 * TEXT_SCALE,
    small: 14 * TEXT_SCALE,
  },
  radii: { badge: 6, control: 8, banner: 10, row: 12, card: 16 },
  gap: 16,
  touchTarget: 48,
  contentWidth: 640,
  pressedOpacity: 0.5,
  shadow: "0 2px 8px rgba(0, 0, 0, 0.35)",
} as const

export default theme
