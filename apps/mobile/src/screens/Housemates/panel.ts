import type { Member } from '@mess/shared/ledger/rows'

/** What each expanding action of `MemberActions` is given. */
export interface PanelProps {
  member: Member
  name: string
  onDone: () => void
  /** Says whether closing the sheet now would lose typed text. */
  onDirty: (isDirty: boolean) => void
}
