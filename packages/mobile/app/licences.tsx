export { LicencesScreen as default } from "@/features/about/components/LicencesScreen";
