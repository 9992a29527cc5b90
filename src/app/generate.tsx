export { default } from "@/components/bibs/BibGenerator"
