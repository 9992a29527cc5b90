export { default } from "@/components/capture/BibGenerator"
