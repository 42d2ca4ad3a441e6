import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { FakeAsset } from '../dev/media/FakeAsset';
import type { AppSettings } from '../src/store/settings';
import { openWorkout, pressEnabledButton, readStoredRecords } from './appFlows';
import type { TestServices } from './createTestServices';
import { buildHeartRateA, buildPhoto, buildRouteA, buildWorkout } from './fixtures';
import { flushUpdates, renderApp, type RenderAppOptions } from './renderApp';

/** A Pro user with Route A and `item`, unless `options` says otherwise. */
export function renderOverlayApp(item: FakeAsset = buildPhoto(), options: RenderAppOptions = {}) {
  return renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    heartRates: { 'workout-a': buildHeartRateA() },
    media: [item],
    ownedProducts: ['monthly'],
    ...options,
  });
}

export async function openEditor(item?: FakeAsset, options?: RenderAppOptions) {
  const { services } = await renderOverlayApp(item, options);
  await openWorkout('workout-a');
  await createOverlay();
  return services;
}

/** From Workout Detail, for the selected item. */
export async function createOverlay() {
  await pressEnabledButton('Create overlay');
  await screen.findByLabelText('Overlay preview');
  await flushUpdates();
}

export function storeDownloadPolicy(originalDownload: AppSettings['originalDownload']) {
  const data = { hasCompletedOnboarding: true, units: 'device', originalDownload };
  return { 'settings/app': JSON.stringify({ version: 1, data }) };
}

export async function pressControl(role: 'tab' | 'radio' | 'checkbox' | 'switch', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function openReview() {
  await pressEnabledButton('Save');
  await screen.findByText('Resolution');
}

export async function startSave() {
  await openReview();
  await pressEnabledButton('Save to library');
  await flushUpdates();
}

/** From the open review until the sheet has closed. */
export async function confirmSave(buttonName = 'Save to library') {
  await pressEnabledButton(buttonName);
  await flushUpdates();
  await waitFor(() => expect(screen.queryAllByText(/^Saving your/).length).toBe(0));
  await screen.findByText(/saved to your library/);
}

export async function saveOverlay() {
  await openReview();
  await confirmSave();
}

export function getLastPlan({ overlayExporter }: TestServices) {
  return overlayExporter.requests.at(-1)!.plan;
}

/** Every string in the SVG content of the images that the latest plan uses. */
export function listExportedTexts(services: TestServices) {
  const uris = new Set(getLastPlan(services).layers.map(layer => layer.imageUri));
  return [...uris].flatMap(uri =>
    listTexts(services.svgRasterizer.rasterizations.get(uri)?.content),
  );
}

/** Calls function components directly, since the drawing uses no hooks. SVG elements are classes. */
function listTexts(node: ReactNode): string[] {
  if (Array.isArray(node)) {
    return node.flatMap(listTexts);
  }
  if (!isValidElement<{ children?: ReactNode }>(node)) {
    return typeof node === 'string' ? [node] : [];
  }
  const component = node.type as (props: unknown) => ReactNode;
  return listTexts(component.prototype?.render ? node.props.children : component(node.props));
}

/** The strings that the preview's SVG shows now. */
export function listPreviewTexts() {
  return screen
    .getByLabelText('Overlay preview')
    .findAll(node => String(node.type) === 'RNSVGTSpan' && Boolean(node.props.content))
    .map(node => node.props.content as string);
}

/** The map's frame in the preview, as fractions of the media's short edge. */
export function readPreviewMapFrame() {
  const group = screen.getByTestId('overlay-map-group');
  const { width, transform } = {
    ...StyleSheet.flatten(group.props.style),
    ...getAnimatedStyle(group),
  };
  const [{ translateX }, { translateY }, { scale }] = transform;
  const shortEdge = width / 0.6;
  return {
    x: translateX / shortEdge,
    y: translateY / shortEdge,
    size: (width * scale) / shortEdge,
  };
}

/** What an export has left, apart from the base map images of the open editor. */
export function listExportArtifacts(services: TestServices) {
  const fileNames = [...services.fileStorage.files.values()].map(file => file.fileName);
  return [
    ...fileNames.filter(fileName => !fileName.startsWith('map-')),
    ...services.mediaLibrary.savedOutputs,
    ...services.mediaLibrary.locations.writes,
    ...readStoredRecords(services, 'exportHistory'),
  ];
}
