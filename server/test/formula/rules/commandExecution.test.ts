import { checkCommandExecution } from '../../../src/formula/rules/commandExecution.ts';
import { testRule } from './ruleTester.ts';

testRule(checkCommandExecution, {
  valid: [
    ['excel', '=IF(A2="CALL",\'Exec\'!A1,Log[Call])'],
    ['excel', '=LET(call,A2,call*2)'],
    ['numbers', '=SUM(Call)'],
  ],
  errors: [
    ['excel', '=CALL("Kernel32","WinExec","JCJ","calc",0)', 'runs_commands'],
    ['excel', '=_xlfn._xlws.py(0,1)', 'runs_commands'],
    ['excel', '=MAP(A2:A9,evaluate)', 'runs_commands'],
    ['excel', '=LET(run,RTD,run("a",,"b"))', 'runs_commands'],
    ['all', '=REGISTER.ID("a","b")', 'runs_commands'],
  ],
});
