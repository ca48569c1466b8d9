import React from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import { faultOf } from '@/core/storage/UnreadableError';
import type { Services } from '@/types/services.types';

import { RecoveryPage } from './RecoveryPage';

interface BoundaryState {
  /** What was thrown, as text. */
  fault: string | null;
  /** A sheet's stored layers proved damaged at their first use. */
  isDataDamaged: boolean;
}

/** The store lives above this boundary, so the work in it outlasts whatever breaks below. */
export class RecoveryBoundary extends React.Component<React.PropsWithChildren, BoundaryState> {
  static override contextType = ServicesContext;
  override state: BoundaryState = { fault: null, isDataDamaged: false };
  private removeErrorListener?: () => void;

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { fault: String(error), isDataDamaged: faultOf(error) === 'damaged' };
  }

  override componentDidMount(): void {
    this.removeErrorListener = (this.context as Services).lifecycle.onUncaughtError((error) =>
      this.setState(RecoveryBoundary.getDerivedStateFromError(error)),
    );
  }

  override componentWillUnmount(): void {
    this.removeErrorListener?.();
  }

  override render(): React.ReactNode {
    const { fault, isDataDamaged } = this.state;
    if (fault === null) return this.props.children;
    return (
      <RecoveryPage
        fault={fault}
        isDataDamaged={isDataDamaged}
        onResume={() => this.setState({ fault: null })}
      />
    );
  }
}
