export interface DevelopmentPorts {
  api: number;
  standIns: number;
  inbox: number;
  smtp: number;
  phone: number;
  browser: number;
}

export function getDevelopmentPorts(firstPort: number): DevelopmentPorts {
  return {
    api: firstPort,
    browser: firstPort + 1,
    phone: firstPort + 2,
    inbox: firstPort + 3,
    standIns: firstPort + 4,
    smtp: firstPort + 5,
  };
}
