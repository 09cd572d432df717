export { BowsScreen as default } from "@/features/bows/components/BowsScreen";
