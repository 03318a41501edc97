import type { ReactNode } from "react";
import { View } from "react-native";
import { LinkRow, RowGroup } from "@/components/account/Rows";
import { SendState } from "@/components/outbox/SendState";
import { Icon, Text, type IconName } from "@/components/ui";
import { useFacilityNames, useGroomerRoles } from "@/queries/groomerRoles";
import { useUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";

interface StatusProps {
  icon: IconName;
  title?: string;
  detail: string;
  children?: ReactNode;
}

function StatusRow({ icon, title, detail, children }: StatusProps) {
  const { tw } = useLook();
  return (
    <View style={tw`gap-2 py-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={icon} color="muted" />
        <View style={tw`flex-1`}>
          <Text variant="strong">{title}</Text>
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** For the Account tab: the way to each facility's log, and the state of each request. */
export function GroomerSection() {
  const { grooming } = strings;
  const { granted, pending, unsent } = useGroomerRoles();
  const unsentLogs = useUnsent("grooming");
  const names = useFacilityNames([...granted, ...pending]);
  return (
    <RowGroup title={grooming.section}>
      {granted.map((facility) => (
        <LinkRow
          key={facility}
          href={{ pathname: "/grooming", params: { facility } }}
          icon="snow-outline"
          title={grooming.log}
          detail={names[facility]}
        />
      ))}
      {unsentLogs.map((item) => (
        <StatusRow
          key={item.id}
          icon="cloud-upload-outline"
          title={item.write.facilityName}
          detail={`${grooming.techniques[item.write.body.technique]} · ${formatDayAndTime(item.write.body.groomedAt)}`}
        >
          <SendState item={item} />
        </StatusRow>
      ))}
      {pending.map((id) => (
        <StatusRow
          key={id}
          icon="hourglass-outline"
          title={names[id]}
          detail={grooming.awaitingDecision}
        />
      ))}
      {unsent.map((item) => (
        <StatusRow
          key={item.id}
          icon="hourglass-outline"
          title={item.write.facilityName}
          detail={grooming.role}
        >
          <SendState item={item} />
        </StatusRow>
      ))}
      <LinkRow
        href="/groomer-role"
        icon="ribbon-outline"
        title={grooming.request}
        detail={grooming.requestDetail}
      />
    </RowGroup>
  );
}
