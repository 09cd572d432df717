import { MoreScreen } from "@/features/settings/components/MoreScreen";
import { Banner } from "@/features/subscription/components/Banner";

export default function MoreRoute() {
  return <MoreScreen banner={<Banner />} />;
}
