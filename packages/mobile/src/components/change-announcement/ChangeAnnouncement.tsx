import { useState } from "react";

import { Announcement } from "../ui/announcement/Announcement";

type ChangeAnnouncementProps = { value: string | number; text: string };

/** Has the screen reader speak `text` each time that `value` changes, but not on mount. */
export function ChangeAnnouncement({ value, text }: ChangeAnnouncementProps) {
  const [announced, setAnnounced] = useState({ value, text: "" });
  if (value !== announced.value) setAnnounced({ value, text });
  return <Announcement text={announced.text} />;
}
