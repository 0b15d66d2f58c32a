import { Component, type ReactNode } from "react"

import type { AppLifecycle } from "@app/services/PlatformServices"

interface ErrorBoundaryProps {
  subscribeToErrors: AppLifecycle["subscribeToErrors"]
  renderFallback: (reset: () => void) => ReactNode
  children: ReactNode
}

/** Replaces its children after an error in rendering, or an uncaught one anywhere else. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false }
  private unsubscribe?: () => void

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  override componentDidMount(): void {
    this.unsubscribe = this.props.subscribeToErrors(() => this.setState({ hasError: true }))
  }

  override componentWillUnmount(): void {
    this.unsubscribe?.()
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return this.props.renderFallback(() => this.setState({ hasError: false }))
  }
}
