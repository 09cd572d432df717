export { SubscriptionScreen as default } from "@/features/subscription/components/SubscriptionScreen";
