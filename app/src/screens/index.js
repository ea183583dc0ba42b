import { ActivateTagScreen } from './ActivateTagScreen';
import { AlertsScreen } from './AlertsScreen';
import { CaretakerScreen } from './CaretakerScreen';
import { AddEntryScreen, EditEntryScreen } from './EntryFormScreen';
import { HomeScreen } from './HomeScreen';
import { LiveMapScreen } from './LiveMapScreen';
import { LostPetScreen } from './LostPetScreen';
import { MedicalScreen } from './MedicalScreen';
import { AddPetScreen, EditPetScreen } from './PetFormScreen';
import { PetScreen } from './PetScreen';
import { PointsScreen } from './PointsScreen';
import { PreviewScreen } from './PreviewScreen';
import { ReportLostScreen } from './ReportLostScreen';
import { ScanHistoryScreen } from './ScanHistoryScreen';
import { ScanScreen } from './ScanScreen';
import { SettingsScreen } from './SettingsScreen';
import { TagScreen } from './TagScreen';
import { UnsentScreen } from './UnsentScreen';
import { WalkersScreen } from './WalkersScreen';
import { WalksScreen, PetWalksScreen } from './WalksScreen';

export const SCREENS = {
  ActivateTag: ActivateTagScreen,
  AddEntry: AddEntryScreen,
  AddPet: AddPetScreen,
  Alerts: AlertsScreen,
  Caretaker: CaretakerScreen,
  EditEntry: EditEntryScreen,
  EditPet: EditPetScreen,
  Home: HomeScreen,
  LiveMap: LiveMapScreen,
  LostPet: LostPetScreen,
  Medical: MedicalScreen,
  Pet: PetScreen,
  PetWalks: PetWalksScreen,
  Points: PointsScreen,
  Preview: PreviewScreen,
  ReportLost: ReportLostScreen,
  Scan: ScanScreen,
  ScanHistory: ScanHistoryScreen,
  Settings: SettingsScreen,
  Tag: TagScreen,
  Unsent: UnsentScreen,
  Walkers: WalkersScreen,
  Walks: WalksScreen,
};
