export { AccumulationsScreen as default } from "@/features/accumulations/components/AccumulationsScreen";
