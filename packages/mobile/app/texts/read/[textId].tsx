export { ReaderScreen as default } from "@/features/texts/components/reader/ReaderScreen";
