import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EditEmailScreen from '../screens/account/EditEmailScreen';
import EditPasswordScreen from '../screens/account/EditPasswordScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import HomesScreen from '../screens/account/HomesScreen';
import TwoFactorScreen from '../screens/account/TwoFactorScreen';
import ConfirmInviteScreen from '../screens/auth/ConfirmInviteScreen';
import CreateAccountScreen from '../screens/auth/CreateAccountScreen';
import NoHomeScreen from '../screens/auth/NoHomeScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import ScanInviteScreen from '../screens/auth/ScanInviteScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import DocumentViewerScreen from '../screens/documents/DocumentViewerScreen';
import InsuranceScreen from '../screens/documents/InsuranceScreen';
import PolicyEditScreen from '../screens/documents/PolicyEditScreen';
import PolicyFormScreen from '../screens/documents/PolicyFormScreen';
import RentStatementScreen from '../screens/documents/RentStatementScreen';
import EmergencyScreen from '../screens/home/EmergencyScreen';
import InboxScreen from '../screens/home/InboxScreen';
import SwitchHomeScreen from '../screens/home/SwitchHomeScreen';
import LeaseScreen from '../screens/lease/LeaseScreen';
import AutopayScreen from '../screens/pay/AutopayScreen';
import ChargeDetailScreen from '../screens/pay/ChargeDetailScreen';
import PaymentDetailScreen from '../screens/pay/PaymentDetailScreen';
import PaymentMethodsScreen from '../screens/pay/PaymentMethodsScreen';
import PaymentResultScreen from '../screens/pay/PaymentResultScreen';
import ReviewPaymentScreen from '../screens/pay/ReviewPaymentScreen';
import ComparisonScreen from '../screens/reports/ComparisonScreen';
import ReportEditorScreen from '../screens/reports/editor/ReportEditorScreen';
import ReportMetersScreen from '../screens/reports/editor/ReportMetersScreen';
import ReportReviewScreen from '../screens/reports/editor/ReportReviewScreen';
import ReportRoomScreen from '../screens/reports/editor/ReportRoomScreen';
import ReportScreen from '../screens/reports/ReportScreen';
import AskQuestionScreen from '../screens/requests/AskQuestionScreen';
import DeclineVisitScreen from '../screens/requests/DeclineVisitScreen';
import EditRequestScreen from '../screens/requests/EditRequestScreen';
import NewRequestScreen from '../screens/requests/NewRequestScreen';
import PhotoViewerScreen from '../screens/requests/PhotoViewerScreen';
import RequestDetailScreen from '../screens/requests/RequestDetailScreen';
import HomeStatementScreen from './HomeStatementScreen';
import TabNavigator from './TabNavigator';

// The first screen of a stack's table is its initial route. Each entry is a function, so that a screen's module is
// evaluated when the screen first opens (metro.config.cjs).

const INVITE_SCREENS = { ScanInvite: () => ScanInviteScreen, ConfirmInvite: () => ConfirmInviteScreen };

export const SIGNED_OUT_SCREENS = {
  Welcome: () => WelcomeScreen,
  ...INVITE_SCREENS,
  CreateAccount: () => CreateAccountScreen,
  SignIn: () => SignInScreen,
  ResetPassword: () => ResetPasswordScreen,
};

export const NO_HOME_SCREENS = {
  NoHome: () => NoHomeScreen,
  ...INVITE_SCREENS,
  DeleteAccount: () => DeleteAccountScreen,
};

/** The screens that show or change one home. They name it when the tenant has several. */
export const HOME_SCREENS = {
  Emergency: () => EmergencyScreen,
  NewRequest: () => NewRequestScreen,
  AskQuestion: () => AskQuestionScreen,
  RequestDetail: () => RequestDetailScreen,
  EditRequest: () => EditRequestScreen,
  DeclineVisit: () => DeclineVisitScreen,
  PhotoViewer: () => PhotoViewerScreen,
  ReportEditor: () => ReportEditorScreen,
  ReportMeters: () => ReportMetersScreen,
  ReportReview: () => ReportReviewScreen,
  ReportRoom: () => ReportRoomScreen,
  PaymentMethods: () => PaymentMethodsScreen,
  ReviewPayment: () => ReviewPaymentScreen,
  PaymentResult: () => PaymentResultScreen,
  ChargeDetail: () => ChargeDetailScreen,
  PaymentDetail: () => PaymentDetailScreen,
  Autopay: () => AutopayScreen,
  DocumentViewer: () => DocumentViewerScreen,
  Lease: () => LeaseScreen,
  Insurance: () => InsuranceScreen,
  PolicyEdit: () => PolicyEditScreen,
  PolicyForm: () => PolicyFormScreen,
  RentStatement: () => RentStatementScreen,
  Report: () => ReportScreen,
  ReportComparison: () => ComparisonScreen,
};

export const TENANT_SCREENS = {
  Tabs: () => TabNavigator,
  ...HOME_SCREENS,
  SwitchHome: () => SwitchHomeScreen,
  Inbox: () => InboxScreen,
  EditProfile: () => EditProfileScreen,
  ChangeEmail: () => EditEmailScreen,
  ChangePassword: () => EditPasswordScreen,
  TwoFactor: () => TwoFactorScreen,
  Homes: () => HomesScreen,
  HomeStatement: () => HomeStatementScreen,
  ...INVITE_SCREENS,
  DeleteAccount: () => DeleteAccountScreen,
};
