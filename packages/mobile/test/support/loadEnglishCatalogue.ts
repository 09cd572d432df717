import { i18n } from "@/i18n/i18n";
import ENGLISH_MESSAGES from "@/i18n/locales/en/messages.json";

i18n.addResourceBundle("en", "translation", ENGLISH_MESSAGES);
