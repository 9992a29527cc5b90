export { default } from "@/components/sharing/ShareScreen"
