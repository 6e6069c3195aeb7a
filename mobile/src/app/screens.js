// Each screen's code runs when the screen is first opened.
import { SignIn } from '../screens/SignIn';
import { Register } from '../screens/Register';
import { Verify } from '../screens/Verify';
import { ForgotPassword } from '../screens/ForgotPassword';
import { ResetPassword } from '../screens/ResetPassword';
import { Profiles } from '../screens/Profiles';
import { ManageProfile } from '../screens/ManageProfile';
import { Home } from '../screens/Home';
import { LinkMeter } from '../screens/LinkMeter';
import { ConfirmLink } from '../screens/ConfirmLink';
import { MeterDetail } from '../screens/MeterDetail';
import { AllMeters } from '../screens/AllMeters';
import { ConsumptionYears } from '../screens/ConsumptionYears';
import { ConsumptionTable } from '../screens/ConsumptionTable';
import { BillDetail } from '../screens/BillDetail';
import { PaymentBarcode } from '../screens/PaymentBarcode';
import { OpenBills } from '../screens/OpenBills';
import { DeliveryMethod } from '../screens/DeliveryMethod';
import { SubmitReading } from '../screens/SubmitReading';
import { ChangeAddress } from '../screens/ChangeAddress';
import { TransferOwnership } from '../screens/TransferOwnership';
import { Guests } from '../screens/Guests';
import { SolarProject } from '../screens/SolarProject';
import { Messages } from '../screens/Messages';
import { Message } from '../screens/Message';
import { Settings } from '../screens/Settings';
import { ChangePassword } from '../screens/ChangePassword';
import { ChangeEmail } from '../screens/ChangeEmail';
import { Devices } from '../screens/Devices';

export const screens = {
  SignIn: () => SignIn,
  Register: () => Register,
  Verify: () => Verify,
  ForgotPassword: () => ForgotPassword,
  ResetPassword: () => ResetPassword,
  Profiles: () => Profiles,
  ManageProfile: () => ManageProfile,
  Home: () => Home,
  LinkMeter: () => LinkMeter,
  ConfirmLink: () => ConfirmLink,
  MeterDetail: () => MeterDetail,
  AllMeters: () => AllMeters,
  ConsumptionYears: () => ConsumptionYears,
  ConsumptionTable: () => ConsumptionTable,
  BillDetail: () => BillDetail,
  PaymentBarcode: () => PaymentBarcode,
  OpenBills: () => OpenBills,
  DeliveryMethod: () => DeliveryMethod,
  SubmitReading: () => SubmitReading,
  ChangeAddress: () => ChangeAddress,
  TransferOwnership: () => TransferOwnership,
  Guests: () => Guests,
  SolarProject: () => SolarProject,
  Messages: () => Messages,
  Message: () => Message,
  Settings: () => Settings,
  ChangePassword: () => ChangePassword,
  ChangeEmail: () => ChangeEmail,
  Devices: () => Devices,
};
