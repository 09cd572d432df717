export { BookmarksScreen as default } from "@/features/texts/components/BookmarksScreen";
