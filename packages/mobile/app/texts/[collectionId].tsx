export { ContentsScreen as default } from "@/features/texts/components/ContentsScreen";
