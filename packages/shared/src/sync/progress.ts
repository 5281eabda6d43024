import type { Backlog } from './backlog'

/** `wasKnown`: the phone's books had passed its change before it was sent. */
export interface Answer {
  wasKnown: boolean
}

/**
 * How far one house's entries have got. An entry is unsent, then answered, then
 * confirmed: seen to be part of the house's books.
 */
export class Progress {
  private readonly answers = new Map<string, Answer>()
  private readonly confirmed = new Set<string>()

  constructor(private readonly backlog: Backlog) {}

  get answered(): [id: string, answer: Answer][] {
    return [...this.answers]
  }

  get confirmedIds(): string[] {
    return [...this.confirmed]
  }

  get takenIds(): string[] {
    return [...this.answers.keys(), ...this.confirmed]
  }

  answerTo(id: string): Answer | undefined {
    return this.answers.get(id)
  }

  isConfirmed(id: string): boolean {
    return this.confirmed.has(id)
  }

  answer(id: string, answer: Answer): void {
    this.answers.set(id, answer)
    this.backlog.setTaken(id, true)
  }

  confirm(id: string): void {
    this.answers.delete(id)
    this.confirmed.add(id)
    this.backlog.setTaken(id, true)
  }

  /** Those that are still in the outbox count as unsent again. */
  forget(ids: readonly string[]): void {
    for (const id of ids) {
      this.answers.delete(id)
      this.confirmed.delete(id)
      this.backlog.setTaken(id, false)
    }
  }
}
