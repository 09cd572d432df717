export { LanguagesScreen as default } from "@/features/settings/components/LanguagesScreen";
