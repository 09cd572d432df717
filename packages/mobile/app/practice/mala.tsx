export { MalaScreen as default } from "@/features/mala/components/MalaScreen";
