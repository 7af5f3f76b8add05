import type { ComponentType } from 'react';
import type { CaretakerJob, VisitorPurpose } from '../../../shared/infrastructure/api/generated';
import { CabIllustration } from '../../../shared/ui/illustrations/CabIllustration';
import { DeliveryIllustration } from '../../../shared/ui/illustrations/DeliveryIllustration';
import { DustbinsIllustration } from '../../../shared/ui/illustrations/DustbinsIllustration';
import { GuestIllustration } from '../../../shared/ui/illustrations/GuestIllustration';
import { HouseHelpIllustration } from '../../../shared/ui/illustrations/HouseHelpIllustration';
import { PlantsIllustration } from '../../../shared/ui/illustrations/PlantsIllustration';
import { RepairIllustration } from '../../../shared/ui/illustrations/RepairIllustration';
import { SweepingIllustration } from '../../../shared/ui/illustrations/SweepingIllustration';
import { TankCleaningIllustration } from '../../../shared/ui/illustrations/TankCleaningIllustration';
import { VisitorsIllustration } from '../../../shared/ui/illustrations/VisitorsIllustration';
import { WaterTankIllustration } from '../../../shared/ui/illustrations/WaterTankIllustration';

export type Illustration = ComponentType<{ width: number }>;

export const JOB_ILLUSTRATIONS: Record<CaretakerJob, Illustration> = {
  sweeping: SweepingIllustration,
  water_tank: WaterTankIllustration,
  dustbins: DustbinsIllustration,
  plants: PlantsIllustration,
  tank_cleaning: TankCleaningIllustration,
};

export const PURPOSE_ILLUSTRATIONS: Record<VisitorPurpose, Illustration> = {
  delivery: DeliveryIllustration,
  guest: GuestIllustration,
  house_help: HouseHelpIllustration,
  repair: RepairIllustration,
  cab: CabIllustration,
  other: VisitorsIllustration,
};

export const JOBS = Object.keys(JOB_ILLUSTRATIONS) as CaretakerJob[];
export const PURPOSES = Object.keys(PURPOSE_ILLUSTRATIONS) as VisitorPurpose[];
