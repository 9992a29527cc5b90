export { default } from "@/components/runners/RunnersScreen"
