import { useWording } from "../hooks/wording.js";
import { Loaded } from "./Loaded.js";
import { Vacancy } from "./Vacancy.js";

/** For a picker of the school's records, while `read` is loading, has failed or is empty. */
export function NoChoicesYet({ read, message }) {
  const { say } = useWording();
  return (
    <Loaded reads={[read]}>
      {() => (
        <Vacancy
          icon="file-tray"
          title={say("common.nothingToChoose")}
          message={message ?? say("common.addedInAdmin")}
        />
      )}
    </Loaded>
  );
}
