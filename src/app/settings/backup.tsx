export { BackUpScreen as default } from "@/components/backup/BackUpScreen";
