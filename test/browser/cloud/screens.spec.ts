import { defineTourTests } from "../screens/support/defineTourTests";
import { SIGNED_IN_TOURS } from "../screens/tours";
import { test } from "../support/account";

// The emulator starts a process for the first call of each function.
test.use({ actionTimeout: 60_000 });

defineTourTests(test, SIGNED_IN_TOURS);
