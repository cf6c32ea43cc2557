export { UpgradeScreen as default } from "@/components/billing/UpgradeScreen";
