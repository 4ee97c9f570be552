export type SensitiveCategory = 'mail' | 'chat' | 'documents' | 'banking'

function splitDomains(domains: string): string[] {
  return domains.trim().split(/\s+/)
}

/** Domains that "All sites" skips, with their subdomains. */
export const SENSITIVE_DOMAINS: Record<SensitiveCategory, string[]> = {
  mail: splitDomains(`
    gmail.com outlook.com live.com icloud.com proton.me fastmail.com app.hey.com tuta.com gmx.com
    gmx.net web.de superhuman.com`),
  chat: splitDomains(`
    slack.com discord.com whatsapp.com web.telegram.org messenger.com facebook.com instagram.com
    teams.microsoft.com messages.google.com meet.google.com voice.google.com zoom.us element.io
    wechat.com wx.qq.com line.me chatgpt.com claude.ai gemini.google.com copilot.microsoft.com
    x.com twitter.com linkedin.com snapchat.com webex.com groupme.com grok.com perplexity.ai`),
  documents: splitDomains(`
    docs.google.com drive.google.com keep.google.com calendar.google.com contacts.google.com
    googleusercontent.com office.com office365.com cloud.microsoft sharepoint.com onedrive.com
    dropbox.com box.com notion.so notion.com evernote.com airtable.com coda.io quip.com figma.com
    atlassian.net linear.app asana.com trello.com overleaf.com docusign.com docusign.net zoho.com
    1password.com bitwarden.com lastpass.com`),
  banking: splitDomains(`
    paypal.com venmo.com cash.app wise.com revolut.com stripe.com coinbase.com robinhood.com
    chase.com bankofamerica.com wellsfargo.com citi.com capitalone.com pnc.com truist.com ally.com
    usaa.com americanexpress.com discover.com schwab.com fidelity.com vanguard.com intuit.com
    td.com rbc.com bmo.com cibc.com hsbc.com hsbc.co.uk barclays.co.uk natwest.com santander.co.uk
    nationwide.co.uk monzo.com n26.com ing.nl ing.de sparkasse.de credit-agricole.fr ubs.com
    anz.com westpac.com.au nab.com.au kbstar.com shinhan.com toss.im mufg.jp smbc.co.jp`),
}

/** Hostnames that name their purpose, such as mail.example.com and www.examplebank.com. */
export const SENSITIVE_HOSTNAME_PATTERNS: Record<SensitiveCategory, RegExp> = {
  mail: /(^|\.)(mail|webmail|email|outlook)\./,
  chat: /(^|\.)chat\./,
  documents: /(^|\.)(drive|intranet)\./,
  banking: /(bank|banking)\./,
}
