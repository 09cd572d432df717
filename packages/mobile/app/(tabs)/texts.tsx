export { TextsScreen as default } from "@/features/texts/components/TextsScreen";
