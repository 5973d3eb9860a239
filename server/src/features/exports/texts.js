export const EXPORT_TEXTS = {
  en: {
    headers: {
      invoices: 'Invoice,Client,Title,Issue date,Due date,Status,Subtotal,Discount,Tax,Total,Paid,Balance,Currency',
      payments: 'Date,Invoice,Client,Method,Amount,Tax included,Invoice status,Currency',
      timesheets: 'Name,Type,Work order,Title,Clock in,Clock out,Break hours,Worked hours,Note',
      paychecks:
        'Name,Pay date,Period start,Period end,Regular hours,Overtime hours,Gross,Deductions,Net,YTD gross,YTD net,Currency',
    },
    invoiceStatuses: { sent: 'Unpaid', paid: 'Paid', void: 'Void' },
    paymentMethods: { cash: 'Cash', check: 'Check', card: 'Card', transfer: 'Transfer', other: 'Other' },
    entryTypes: { job: 'Job', travel: 'Travel', shop: 'Shop' },
    salesTax: 'Sales tax',
  },
  es: {
    headers: {
      invoices:
        'Factura,Cliente,Título,Emisión,Vencimiento,Estado,Subtotal,Descuento,Impuesto,Total,Pagado,Saldo,Moneda',
      payments: 'Fecha,Factura,Cliente,Forma de pago,Importe,Impuesto incluido,Estado de la factura,Moneda',
      timesheets: 'Nombre,Tipo,Orden de trabajo,Título,Entrada,Salida,Horas de descanso,Horas trabajadas,Nota',
      paychecks:
        'Nombre,Fecha de pago,Inicio del período,Fin del período,Horas normales,Horas extra,Bruto,Deducciones,Neto,Bruto del año,Neto del año,Moneda',
    },
    invoiceStatuses: { sent: 'Por cobrar', paid: 'Pagada', void: 'Anulada' },
    paymentMethods: { cash: 'Efectivo', check: 'Cheque', card: 'Tarjeta', transfer: 'Transferencia', other: 'Otro' },
    entryTypes: { job: 'Trabajo', travel: 'Traslado', shop: 'Taller' },
    salesTax: 'Impuesto sobre las ventas',
  },
};
