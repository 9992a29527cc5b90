export { default } from "@/components/wall/WallScreen"
