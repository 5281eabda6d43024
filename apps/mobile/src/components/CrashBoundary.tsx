import { Component, type ReactNode } from 'react'
import { reportCrash } from '../platform/crashes'
import { Crashed } from './Crashed'

interface CrashBoundaryProps {
  /** Leaves the screen, where there is one behind it. */
  onBack?: () => void
  children: ReactNode
}

/** Reports an error in drawing its children, and offers a way back. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error instanceof Error ? error : new Error(String(error)))
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <Crashed
        onRetry={() => this.setState({ hasCrashed: false })}
        onBack={this.props.onBack}
      />
    )
  }
}
