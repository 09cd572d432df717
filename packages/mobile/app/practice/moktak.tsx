export { MoktakScreen as default } from "@/features/moktak/components/MoktakScreen";
