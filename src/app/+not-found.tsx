export { default } from "@/components/shell/BackToWall"
