import Papa from 'papaparse';

const DAYS = '08:00-20:00,08:00-20:00,08:00-20:00,08:00-20:00,08:00-21:30,00:00-24:00,closed';

/** A small clean file of each kind, in the order that they load. All text fits Windows-1252. */
export const SAMPLES = {
  'tax-rates': `region,rate_percent
QUÉBEC,9.975
MA,6.25
*,6`,
  products: `sku,name,brand,category,price,stock,description,upc,part_number,status,replaced_by,supply_type,page_yield,original
CAFÉ-1,"Café Crème™; 12"" tin, O’Brien’s",Müller,Breakroom > Coffee,1234.50,12000,"Dark roast.
Ground fine.",040000000990|2000000000992,,active,,,,
TN-1,Toner,Acme,Ink & Toner > Toner,49.95,0,,000123456784,006R9,active,,toner,2600,yes
TN-0,Old toner,Acme,Ink & Toner > Toner,0.99,3,,040000000983,,discontinued,TN-1,toner,1200,no`,
  printers: `brand,model,sku
Océ,"Laser 200, Duplex",TN-1
Océ,"Laser 200, Duplex",TN-0
Acme,Jet 5,TN-1`,
  stores: `store_id,name,address,city,region,postal,lat,lng,time_zone,mon,tue,wed,thu,fri,sat,sun,closed_dates
B1,Plaza Bayamón,"1 Example Ave, Unit 2",Bayamón,PR,00961,18.3985,-66.155,America/Puerto_Rico,${DAYS},2027-12-25|2027-11-25
B2,Beacon Hill,2 Example St,Boston,MA,02114-1234,42.361,-71.0686,America/New_York,${DAYS},`,
  'store-stock': `store_id,sku,qty
B1,CAFÉ-1,1500
B2,TN-1,0`,
  companies: `account_number,name,requires_po,cost_centers,credit_limit,card_on_file,tax_exempt
A-1,"Peña & Söhne, Inc.",yes,Front Desk|Größe,250000.00,Visa 4242,no
A-2,Example School,no,,,,yes`,
  addresses: `account_number,label,line1,city,region,postal
A-1,Main office,3 Calle Añasco,Mayagüez,PR,00680
A-2,Dock,"4 Example St, Rear",Boston,MA,02114`,
  users: `email,name,account_number,role,spend_limit,approver_email,default_ship_to,active
buyer@a1.example,José Núñez,A-1,buyer,100.50,admin@a1.example,Main office,yes
admin@a1.example,Example Admin,A-1,admin,10000.00,,Main office,yes
left@a2.example,Example Leaver,A-2,buyer,0.00,,Dock,no`,
  prices: `account_number,sku,price
A-1,CAFÉ-1,1100.25
A-2,TN-1,44.50`,
  invoices: `account_number,invoice_number,issued,due,amount,paid,order_number
A-1,Nº 1,2026-12-28,2027-01-27,12450.00,1000.10,SO-1
A-2,INV-2,2026-11-13,2026-12-13,96.40,0.00,`,
};

export const tableOf = csv => Papa.parse(csv).data;

export const csvOf = (table, options = {}) => Papa.unparse(table, {newline: '\n', ...options});

/** The table with the cells of the named columns rewritten, where they are not blank. */
export const rewritten = ([header, ...rows], columns, rewrite) => [
  header,
  ...rows.map(row =>
    row.map((cell, index) => (cell && columns.includes(header[index]) ? rewrite(cell) : cell)),
  ),
];
