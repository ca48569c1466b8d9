import React, { useState } from 'react';

import { MenuRow } from '@/components/shared/MenuRow';
import { useServices } from '@/contexts/ServicesContext';
import { joinDetails } from '@/core/materials/describeMaterial';
import { formatTax } from '@/core/quote/formatQuoteLines';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { saveBusiness } from '@/store/profile/pricingActions';
import { selectProfile } from '@/store/profile/profileSlice';

import { BusinessDialog } from './BusinessDialog';

/** With `updatesQuote`, a changed tax also applies to the open project's quote. */
export const BusinessRow: React.FC<{ updatesQuote?: boolean }> = ({ updatesQuote }) => {
  const dispatch = useAppDispatch();
  const { decimalMark } = useServices().device;
  const { business } = useAppSelector(selectProfile);
  const [isOpen, setOpen] = useState(false);
  const summary =
    business && joinDetails(business.name, business.tax && formatTax(business.tax, decimalMark));
  return (
    <>
      <MenuRow
        label="Business details"
        icon="storefront"
        detail={summary || 'Your name, logo and tax'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <BusinessDialog
          business={business}
          onSave={(edited) => dispatch(saveBusiness(edited, updatesQuote))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
