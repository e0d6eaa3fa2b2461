import { StyleSheet, View } from "react-native";
import { useLastSeenWords, useNearMoment } from "../../hooks/devices-wording.js";
import { boardLabel, useIsCurrent } from "../../hooks/devices.js";
import { useNameSearch } from "../../hooks/name-search.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { Callout } from "../Callout.js";
import { Loaded } from "../Loaded.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { ControlUnavailable } from "./ControlButton.js";
import { DeviceCard } from "./DeviceCard.js";
import { NoDevicesYet } from "./NoDevicesYet.js";

function RefreshFailure({ read }) {
  const { say, explain } = useWording();
  const nearMoment = useNearMoment();
  if (!read.isRefetchError || read.error.code === "unreachable") return null;
  return (
    <Callout
      kind="bad"
      title={explain(read.error)}
      message={say("devices.notRefreshed", { when: nearMoment(read.dataUpdatedAt) })}
    />
  );
}

/**
 * The boards of a useDeviceList read, under their rooms' names. `cardOf(device)` gives a card's
 * own props, and `renderControls(device)` what goes under a board in the user's current room.
 */
export function DevicesByRoom({ read, header, cardOf, renderControls }) {
  const { say } = useWording();
  const isCurrent = useIsCurrent(read);
  const lastSeenWords = useLastSeenWords(isCurrent);
  const search = useNameSearch(read.data, boardLabel);

  const headingOf = ({ roomName, isCurrentRoom }) =>
    isCurrentRoom && isCurrent ? say("devices.yourRoom", { roomName }) : roomName;

  const renderDevice = (device, index) => (
    <View style={styles.device}>
      {device.roomId !== search.found[index - 1]?.roomId && (
        <GroupHeading>{headingOf(device)}</GroupHeading>
      )}
      <DeviceCard
        device={device}
        isCurrent={isCurrent}
        subtitle={lastSeenWords(device)}
        accessibilityHint={device.roomName}
        {...cardOf(device)}
      />
      {device.isCurrentRoom && renderControls?.(device)}
    </View>
  );

  const renderEmpty = () =>
    search.text ? <Vacancy icon="search" title={say("common.noMatches")} /> : <NoDevicesYet />;

  return (
    <CardList
      items={search.found}
      renderItem={renderDevice}
      empty={<Loaded reads={[read]}>{renderEmpty}</Loaded>}
      header={
        <>
          <ControlUnavailable />
          <RefreshFailure read={read} />
          {read.data?.length > 0 && header}
          {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ device: { gap: sizes.gap } });
