import { isReportTypeId, type ReportTypeId } from '@kinbough/core/reports/catalogue';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/theme';

interface ReportIcon {
  icon: IconName;
  iconColor: ColorName;
}

const ICONS: Record<ReportTypeId, ReportIcon> = {
  person: { icon: 'person-outline', iconColor: 'info' },
  family: { icon: 'people-outline', iconColor: 'pink' },
  kinship: { icon: 'git-network-outline', iconColor: 'teal' },
  narrative: { icon: 'reader-outline', iconColor: 'accent' },
  descendancy: { icon: 'git-branch-outline', iconColor: 'success' },
  particularities: { icon: 'ribbon-outline', iconColor: 'accent' },
  map: { icon: 'map-outline', iconColor: 'teal' },
  'person-analysis': { icon: 'stats-chart-outline', iconColor: 'info' },
  plausibility: { icon: 'warning-outline', iconColor: 'warning' },
  places: { icon: 'location-outline', iconColor: 'success' },
  events: { icon: 'time-outline', iconColor: 'teal' },
  anniversaries: { icon: 'gift-outline', iconColor: 'accent' },
  persons: { icon: 'list-outline', iconColor: 'info' },
  marriages: { icon: 'heart-outline', iconColor: 'pink' },
  sources: { icon: 'library-outline', iconColor: 'warning' },
};

export function getReportIcon(type: string): ReportIcon {
  return isReportTypeId(type) ? ICONS[type] : { icon: 'document-text-outline', iconColor: 'muted' };
}
