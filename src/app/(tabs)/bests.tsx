export { default } from "@/components/runners/BestsScreen"
