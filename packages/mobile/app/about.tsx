export { AboutScreen as default } from "@/features/about/components/AboutScreen";
