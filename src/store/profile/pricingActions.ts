import { saveMaterial } from '@/core/materials/materialEdits';
import { getMaterialInCurrency, setProfileCurrency } from '@/core/profile/profileEdits';
import { createQuote, type QuoteEdit } from '@/core/quote/quoteEdits';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { editProject } from '@/store/editor/editProject';
import type { ProjectEdit } from '@/types/editing.types';
import type { Business, SavedMaterial } from '@/types/quote.types';

import { editProfile } from './profileActions';

/** The open project's currency or, until it has one, the account's. Undefined follows the device. */
export const selectCurrency = ({ editor, profile }: RootState): string | undefined =>
  editor.project?.currency ?? profile.currency ?? profile.savedMaterials.at(0)?.currency;

/** As `editProject`, and stores the currency in the project so that no later default changes it. */
export const editPrices =
  (edit: ProjectEdit): AppThunk =>
  (dispatch, getState, { device }) => {
    const currency = selectCurrency(getState()) ?? device.currency;
    dispatch(editProject((project, context) => edit({ ...project, currency }, context)));
  };

/** The first edit creates the quote, with the tax of the account's business. */
export const editQuote =
  (edit: QuoteEdit): AppThunk =>
  (dispatch, getState) => {
    const defaultQuote = createQuote(getState().profile.business?.tax ?? null);
    dispatch(editPrices((project) => ({ ...project, quote: edit(project.quote ?? defaultQuote) })));
  };

/** Copies `saved` into the open project, on the layers in `layerIds`. Returns the id of the copy. */
export const addSavedMaterial =
  (saved: SavedMaterial, layerIds: ReadonlySet<string>): AppThunk<string> =>
  (dispatch, getState, { device }) => {
    const currency = selectCurrency(getState()) ?? device.currency;
    const material = { ...getMaterialInCurrency(saved, currency), id: device.newId() };
    dispatch(editPrices(saveMaterial(material, layerIds)));
    return material.id;
  };

/** A changed tax reaches no existing quote, except the open project's if `updatesQuote` is true. */
export const saveBusiness =
  (business: Business, updatesQuote = false): AppThunk =>
  (dispatch, getState) => {
    const { editor, profile } = getState();
    const { tax } = business;
    const previousTax = profile.business?.tax;
    const isTaxChanged = tax?.percent !== previousTax?.percent || tax?.name !== previousTax?.name;
    if (updatesQuote && isTaxChanged && editor.project?.quote)
      dispatch(editQuote((quote) => ({ ...quote, tax })));
    void dispatch(editProfile((current) => ({ ...current, business })));
  };

/** Relabels the open project's prices. It converts no amount. */
export const changeCurrency =
  (currency: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(editProject((project) => ({ ...project, currency })));
    const materials = getState().editor.project?.materials ?? [];
    void dispatch(editProfile(setProfileCurrency(currency, materials)));
  };
